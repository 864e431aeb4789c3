{% extends "details.html" %}
{% import "members/macros.html" as member %}

{% block title %}{{ record.person }}{% endblock %}
{% block subtitle %}{{ member.login_tag(record) }} App login{% endblock %}

{% block extra_actions %}
  {% if can_manage and record.is_active and not record.password_hash %}
    {{ ui.button_link("Resend invitation", build_record_url("people", record.person_id, "invite")) }}
  {% endif %}
{% endblock %}

{% block content %}
{% if not can_manage %}
  {{ ui.notice("This person works at a branch that you don't manage, so only an admin of both branches can change their login.") }}
{% endif %}
{{ ui.detail_list([
  ("Sign-in email", record | string),
  ("Role", member.role(record)),
  ("Language", record.language.name | label),
  ("Person", ui.record_link("people", record.person)),
  ("Household", ui.household_link(context, record.person.household)),
]) }}
{% endblock %}
