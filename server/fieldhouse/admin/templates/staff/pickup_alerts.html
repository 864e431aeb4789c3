{% extends "list.html" %}

{% block subtitle %}Children who left with someone not on their pickup list, and pickups that staff undid.{% endblock %}
{% block search_hint %}Child or session{% endblock %}
{% block empty_text %}No pickup has been flagged or undone.{% endblock %}

{% block table %}
{% call(event) ui.table(["When", "Child", "What happened", "Recorded by"], records) %}
  {% set offering = event.occurrence.offering %}
  <td class="nowrap">{{ event.occurred_at | local_datetime(offering.branch.timezone) }}</td>
  <td>
    {{ ui.record_link("rosters", offering, event.person) }}
    <small>{{ offering.title }} · {{ offering.branch }}</small>
  </td>
  <td>
    {% if event.is_flagged %}
      {{ ui.tag("Not on the pickup list", "danger") }}<small>Left with {{ event.adult_name }}</small>
    {% else %}
      {{ ui.tag("Pickup undone") }}<small>{{ event.adult_name }} · {{ event.reason }}</small>
    {% endif %}
  </td>
  <td>{{ event.user.person }}</td>
{% endcall %}
{% endblock %}
