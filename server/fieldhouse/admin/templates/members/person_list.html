{% extends "list.html" %}
{% import "members/macros.html" as member %}

{% block subtitle %}Everyone in a household, with or without a login.{% endblock %}
{% block search_hint %}Name, number, email or phone{% endblock %}
{% block empty_text %}People are added on their household's page.{% endblock %}

{% block table %}
{% call(person) ui.table(["Name", "Born", "Contact", "Household"], records) %}
  <td>{% call member.person_link(person) %}{{ person.member_number }}{% endcall %}</td>
  <td class="nowrap">{{ person.date_of_birth | date }}</td>
  <td class="email">{{ person.email or "—" }}<small>{{ person.phone or "" }}</small></td>
  <td>{{ ui.household_link(context, person.household) }}<small>{{ person.household.branch }}</small></td>
{% endcall %}
{% endblock %}
