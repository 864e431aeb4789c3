{% extends "details.html" %}
{% import "members/macros.html" as member %}

{% block back_link %}{{ ui.back_link(record.household, build_record_url("households", record.household_id)) }}{% endblock %}
{% block subtitle %}{{ member.relationship(record) }} · {{ record.household.branch }}{% endblock %}

{% block content %}
{% set invitation_url = build_record_url("people", record.id, "invite") %}
<div class="columns">
  {% call ui.section("Details", [("Safety sheet", build_record_url("safety-sheets", record.id))] if context.can_read_safety_sheets else []) %}
    {% if photo %}{{ ui.person_photo(record) }}{% endif %}
    {{ ui.detail_list([
      ("Member number", record.member_number),
      ("Date of birth", record.date_of_birth | date),
      ("Gender", record.gender),
      ("Email", record.email),
      ("Phone", record.phone),
    ]) }}
  {% endcall %}

  {% call ui.section("App login", [("Manage login", build_record_url("logins", user.id))] if user else []) %}
    {% if has_undeliverable_mail %}{{ ui.notice("Mail to their address couldn't be delivered. Check its spelling.", "warning") }}{% endif %}
    {% if user %}
      {{ ui.detail_list([("Status", member.login_tag(user)), ("Role", member.role(user))]) }}
      {% if needs_invitation %}{{ ui.notice("Their invitation has expired, or was withdrawn when their address changed. Send a new one.", "warning") }}
      {% elif user.has_email and user.email != record.email %}{{ ui.notice("Their login and mail still use " ~ user.email ~ ". If that address is wrong, change it on their login.", "warning") }}{% endif %}
      {% if user.is_active and not user.password_hash %}
      <div class="buttons">{{ ui.button_link("Resend invitation", invitation_url) }}</div>
      {% endif %}
    {% elif record.email %}
      <p class="empty-text">Not invited yet.</p>
      {{ ui.button_link("Send invitation", invitation_url) }}
    {% else %}
      <p class="empty-text">An invitation needs an email address.{{ " Children don't need a login." if record.relationship == "child" }}</p>
    {% endif %}
  {% endcall %}
</div>
{% endblock %}
