{% extends "list.html" %}
{% import "timetable/parts.html" as parts %}

{% block subtitle %}
{{ "Lessons, leagues and camps. One registration covers every meeting." if view.kind == "program" else "One-time occasions with free or paid tickets." }}
{% endblock %}
{% block search_hint %}Title{% endblock %}
{% block empty_text %}The {{ view.title | lower }} that you add appear in the app, unless you save them as drafts.{% endblock %}

{% block table %}
{% call(row) ui.table([view.kind | label, "When", "Signed up", "Status", "Price"], rows, numeric=["Price"]) %}
  {% set offering, occupancy, summary = row %}
  <td>{{ ui.record_link(view.slug, offering) }}<small>{{ offering.branch }} · {{ parts.ages(offering) }}</small></td>
  <td>
    <span class="nowrap">{{ parts.date_range(offering) }}</span>
    {% for pattern in summary.patterns[:1] %}
    <small>{{ [pattern.weekdays | weekdays, pattern.start_time | time, summary.room] | select | join(" · ") }}</small>
    {% endfor %}
  </td>
  <td>{{ parts.spots(occupancy, offering) }}</td>
  <td>{{ parts.offering_tag(offering) }}</td>
  <td class="numeric">{{ offering.price_cents | money if offering.price_cents else "Free" }}</td>
{% endcall %}
{% endblock %}
