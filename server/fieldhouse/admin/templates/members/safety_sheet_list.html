{% extends "list.html" %}

{% block subtitle %}Health details, contacts and pickup rights. Each view is logged.{% endblock %}
{% block search_hint %}Name or member number{% endblock %}
{% block empty_text %}Every member will have a safety sheet here.{% endblock %}

{% block table %}
{% call(person) ui.table(["Name", "Date of birth", "Household", "Branch"], records) %}
  <td>{{ ui.record_link("safety-sheets", person) }}</td>
  <td class="nowrap">{{ person.date_of_birth | date }}</td>
  <td>{{ ui.household_link(context, person.household) }}</td>
  <td>{{ person.household.branch }}</td>
{% endcall %}
{% endblock %}
