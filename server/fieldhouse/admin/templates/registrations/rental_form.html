{% extends "form.html" %}
{% import "registrations/macros.html" as parts with context %}

{% block subtitle %}{{ parts.schedule(page.record.offering) }} · {{ page.record.household }}{% endblock %}
{% block summary %}
{% if violation | default(none) and not form.form_errors %}{{ ui.notice(violation.message, "warning") }}{% endif %}
{{ parts.rental_summary(page.record, rental) }}
{% endblock %}

{% block submit_buttons %}
{% if violation | default(none) %}
  {{ ui.button_link("Decline rental", build_record_url(page.view.slug, page.record.id, "decline"), "destructive") }}
{% else %}
  {{ super() }}
{% endif %}
{% endblock %}
