{% import "ui.html" as ui %}
{% call(weekly_booking) ui.table(["Member", "Class", "Status", "Action"], weekly_bookings, "Nobody books this class every week.") %}
  {% set series = weekly_booking.series %}
  <td>{{ weekly_booking.person }}</td>
  <td>{{ series.title }}<small>{{ [weekly_booking.weekday] | weekdays }} {{ series.start_time | time }} · {{ series.branch }}</small></td>
  <td>{{ ui.tag("Paused", "warning") if weekly_booking.is_paused else ui.tag("Active", "success") }}</td>
  <td>{{ ui.button_link("Stop", build_record_url("weekly-bookings", weekly_booking.id, "stop")) }}</td>
{% endcall %}
