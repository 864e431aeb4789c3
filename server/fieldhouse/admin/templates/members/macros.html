{% import "ui.html" as ui %}

{% macro person_link(person) %}
<div class="person">
  <span class="avatar color-{{ person.color_index % 9 }}" aria-hidden="true">{{ person.first_name[0] }}</span>
  <div>{{ ui.record_link("people", person) }}<small>{{ caller() }}</small></div>
</div>
{% endmacro %}

{% macro relationship(person) -%}
{{ "Head of household" if person.relationship == "self" else person.relationship | label }}
{%- endmacro %}

{% macro login_tag(user) -%}
{{ ui.status_tag("disabled" if not user.is_active else "active" if user.password_hash else "invited") }}
{%- endmacro %}

{% macro role(user) -%}
{% if user.staff_branch %}{{ user.roles | reject("eq", "member") | join(" and ") | label }} at {{ user.staff_branch }}{% else %}Member{% endif %}
{%- endmacro %}

{% macro deletion_summary(persons, blockers) %}
{% if persons | length > 1 %}
  {{ ui.notice("This person heads the household, so everyone in it is deleted. To keep the others, first make another adult the head.", "warning") }}
{% endif %}
{{ ui.detail_list([
  ("Whose data", persons | join(", ")),
  ("What is deleted", "Personal details, login, health records, files, signed forms, attendance, notifications and saved cards"),
  ("What is kept", "Invoices, payments and past registrations, without names or card details"),
]) }}
{% if blockers %}
  {% call ui.section("Before it can be completed") %}
    {% for blocker in blockers %}{{ ui.notice(blocker.message | string, "warning") }}{% endfor %}
  {% endcall %}
{% endif %}
{% endmacro %}
