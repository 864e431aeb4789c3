{% extends "list.html" %}

{% block subtitle %}Members who are booked into a class every week.{% endblock %}
{% block empty_text %}Members start a weekly booking from a class in the app.{% endblock %}

{% block table %}
{% with weekly_bookings = records %}{% include "registrations/weekly_booking_table.html" %}{% endwith %}
{% endblock %}
