{% extends "form.html" %}
{% import "registrations/macros.html" as parts with context %}
{% set registration = page.record %}

{% block subtitle %}{{ parts.schedule(registration.offering) }} · {{ registration.household }}{% endblock %}

{% block summary %}
{% set who %}
  {{ page.person }}
  {% for person in registration.sorted_participants | map(attribute="person") if person.id != page.person.id %}
    · <a href="?person={{ person.id }}">Move {{ person.first_name }} instead</a>
  {% endfor %}
{% endset %}
{{ ui.detail_list([("Who is moving", who), ("From", registration.offering.title)]) }}
{% endblock %}
