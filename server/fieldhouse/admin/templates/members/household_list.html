{% extends "list.html" %}

{% block subtitle %}Families and individuals with a membership.{% endblock %}
{% block search_hint %}Name, number, email or phone{% endblock %}
{% block empty_text %}Add a household, or import your members from a spreadsheet.{% endblock %}

{% block table %}
{% call(household) ui.table(["Household", "Head", "Branch", "Membership", "Status"], records) %}
  <td>{{ ui.record_link("households", household, household.name) }}<small>{{ household.number }}</small></td>
  <td class="email">{% if household.head %}{{ household.head }}<small>{{ household.head.email or "" }}</small>{% endif %}</td>
  <td>{{ household.branch }}</td>
  <td>{{ household.membership_type }}</td>
  <td>{{ ui.status_tag(household.membership_status) }}</td>
{% endcall %}
{% endblock %}
