{% extends "details.html" %}

{% block content %}
{{ ui.detail_list([
  ("Address", record.address),
  ("Phone", record.phone),
  ("Time zone", record.timezone | replace("_", " ")),
  ("Currency", record.currency),
  ("Opening hours", record.hours),
  ("Members can book", record.features | map("label") | join(", ")),
  ("Grace period for dues, in days", record.dues_grace_days),
  ("Months on hold in a year", record.max_hold_months),
  ("Limit for weekly bookings", record.weekly_booking_percent ~ "% of a class"),
]) }}
{% endblock %}
