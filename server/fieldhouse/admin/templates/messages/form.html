{% extends "preview_form.html" %}
{% import "messages/parts.html" as parts %}

{% block subtitle %}You see the message and who gets it before anything is sent.{% endblock %}

{% block form_fields %}
{% for name in ("audience", "subject", "body", "spanish_subject", "spanish_body") if name in form %}{{ fields.render(form[name]) }}{% endfor %}
{% endblock %}

{% block preview %}
{% set message, persons = plan.announcement, plan.first_unreached_persons %}
{{ parts.totals(message, plan.reach) }}
{% if message.sent_at and message.sent_at > get_current_time() %}
  {{ ui.notice("It goes out when the update is posted: " ~ message.sent_at | local_datetime(context.get_branch(message.branch_id).timezone) ~ ".") }}
{% endif %}
{{ parts.text(message) }}
{% if persons %}{% include "members/unreached_section.html" %}{% endif %}
{% if persons | length < plan.reach.unreached_person_ids | length %}
  <p class="hint">These are {{ persons | length }} of them. The sent message lists everyone.</p>
{% endif %}
{% endblock %}
