{% extends "form.html" %}
{% import "registrations/macros.html" as parts with context %}

{% block subtitle %}{{ parts.schedule(page.record.offering) }} · {{ page.record.household }}{% endblock %}
{% block summary %}{{ parts.rental_summary(page.record, rental) }}{% endblock %}
