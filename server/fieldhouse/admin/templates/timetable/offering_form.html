{% extends "form.html" %}
{% import "fields.html" as fields %}

{# Each form has some of these fields. A group without any is left out. #}
{% block form_fields %}
{% set holiday_names = [] if page.view.slug == "events" else ["meets_on_holidays", "skipped_dates"] %}
{% for heading, names in [
  ("About", ["title", "category", "description", "what_to_bring"]),
  ("Schedule", ["first_date", "last_date", "weekdays", "start_time", "end_time", "end_date", "space_id", "first_section", "last_section"] + holiday_names),
  ("Who runs it", ["instructor", "staff_user_ids"]),
  ("Who can join", ["min_age", "max_age", "min_age_months", "max_age_months", "membership_type_ids"]),
  ("Registration", ["capacity", "price_cents", "booking_window_days", "registration_opens_at", "cancel_deadline", "form_ids"]),
] %}
  {% for name in names if name in form %}
    {% if loop.first %}<h2>{{ heading }}</h2>{% endif %}
    {{ fields.render(form[name]) }}
  {% endfor %}
{% endfor %}
{% endblock %}
