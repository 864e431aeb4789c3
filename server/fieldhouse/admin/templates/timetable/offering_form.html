{% extends "form.html" %}
{% import "fields.html" as fields %}

{# Each form has some of these fields. A group without any is left out. #}
{% block form_fields %}
{% for heading, names in [
  ("About", ["title", "category", "description", "what_to_bring"]),
  ("Schedule", ["first_date", "last_date", "weekdays", "start_time", "end_time", "space_id", "skipped_dates"]),
  ("Who runs it", ["instructor", "staff_user_ids"]),
  ("Who can join", ["min_age", "max_age", "membership_type_ids"]),
  ("Registration", ["capacity", "price_cents", "booking_window_days", "registration_opens_at", "cancel_deadline", "form_ids"]),
] %}
  {% for name in names if name in form %}
    {% if loop.first %}<h2>{{ heading }}</h2>{% endif %}
    {{ fields.render(form[name]) }}
  {% endfor %}
{% endfor %}
{% endblock %}
