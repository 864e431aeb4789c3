{% extends "details.html" %}

{% block title %}Call list{% if record.record_label %}: {{ record.record_label }}{% endif %}{% endblock %}
{% block subtitle %}{{ record.action }} · {{ record.created_at | local_datetime(record.branch.timezone if record.branch else context.default_timezone) }} · {{ record.account }}{% endblock %}

{% block actions %}
  {% set record_url = record.record_id and build_record_url(record.view_slug, record.record_id) %}
  {% if record_url and context.can_open_view(record_url) %}{{ ui.button_link("View what changed", record_url) }}{% endif %}
{% endblock %}

{% block content %}
{% call ui.section("Not reached: no login or email") %}
  {% call(person) ui.table(["Name", "Phone", "Household"], persons, "Nobody on this list is a member any more.") %}
    {% set contact = person if person.phone else person.household.head %}
    <td>{{ person }}<small>{{ person.member_number }}</small></td>
    <td>
      {{ contact.phone or "No phone on file" }}
      {% if contact.phone and contact != person %}<small>{{ contact }}, head of household</small>{% endif %}
    </td>
    <td>{{ person.household }}</td>
  {% endcall %}
{% endcall %}
{% endblock %}
