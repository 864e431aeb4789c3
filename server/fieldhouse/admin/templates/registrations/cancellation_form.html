{% extends "form.html" %}
{% import "registrations/macros.html" as parts with context %}
{% set registration = page.record %}

{% block subtitle %}{{ parts.schedule(registration.offering) }} · {{ registration.household }}{% endblock %}

{% block summary %}
{{ ui.detail_list([
  ("Booked for", registration.sorted_participants | map(attribute="person") | join(", ")),
  "charge" in form and ("Invoice total", registration.invoice.total_cents | money),
  "charge" in form and ("Net paid", registration.invoice.paid_cents | money),
] | select) }}
{% endblock %}

{% block form_fields %}{% for name in ("person_id", "charge") if name in form %}{{ fields.render(form[name]) }}{% endfor %}{% endblock %}
