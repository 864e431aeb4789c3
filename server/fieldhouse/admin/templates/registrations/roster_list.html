{% extends "list.html" %}
{% import "registrations/macros.html" as parts with context %}
{% import "timetable/parts.html" as timetable %}

{% block title %}{{ "Register for what?" if household else "Rosters" }}{% endblock %}
{% block back_link %}{% if household %}{{ ui.back_link(household, build_record_url("households", household.id)) }}{% endif %}{% endblock %}
{% block subtitle %}{{ "You choose the people next." if household else "Who is signed up, who is waiting and who came." }}{% endblock %}
{% block search_hint %}Title{% endblock %}
{% block empty_text %}Each program, class and event that you schedule gets a roster.{% endblock %}

{% block table %}
{% call(row) ui.table(["Title", "When", "Signed up", "Price", "Action"], rows, numeric=["Price", "Action"]) %}
  {% set offering, occupancy = row %}
  <td>{{ ui.record_link("rosters", offering) }}<small>{{ offering.kind | label }} · {{ offering.branch }} · {{ timetable.ages(offering) }}</small></td>
  <td>{{ parts.schedule(offering) }}</td>
  <td>{{ timetable.offering_tag(offering) if offering.cancelled_at else timetable.spots(occupancy, offering) }}</td>
  <td class="numeric">{{ offering.price_cents | money if offering.price_cents else "Free" }}</td>
  <td class="numeric">
    {% for action in view.list_available_actions(context, offering) %}
      {% set query = "?" ~ {"household": household.number} | urlencode if household else "" %}
      {{ ui.button_link(action.submit_label, build_record_url("rosters", offering.id, action.slug) ~ query) }}
    {% endfor %}
  </td>
{% endcall %}
{% endblock %}
