{% extends "details.html" %}
{% import "timetable/parts.html" as parts %}
{% set next_occurrence = rows | selectattr("is_changeable") | map(attribute="occurrence") | first %}

{% macro build_series_action_url(action_slug) -%}
{{ build_record_url("sessions", next_occurrence.id, action_slug) }}?scope=following
{%- endmacro %}

{% block subtitle %}{{ parts.series_tag(record) }}{{ record.branch }} · Scheduled through {{ record.last_date | date }}{% endblock %}

{% block actions %}
  {{ super() }}
  {% if next_occurrence is defined and is_published(record) %}{{ ui.button_link("Cancel all dates", build_series_action_url("cancel-class"), "destructive") }}{% endif %}
{% endblock %}

{% block content %}
<div class="columns">
  <div class="stack">
    {% call ui.section("Upcoming dates", [("Assign staff", build_series_action_url("assign-staff"))] if next_occurrence is defined else []) %}
      {{ parts.occurrence_table(rows, has_spots=true, empty_text="No dates are left. Extend the class to add more.") }}
    {% endcall %}
    {% call ui.section("Booked every week") %}
      {% include "registrations/weekly_booking_table.html" %}
    {% endcall %}
  </div>
  <div class="stack">
    {% call ui.section("Every week", [("Change", build_series_action_url("edit"))] if next_occurrence is defined else []) %}
      {{ ui.detail_list([
        ("Days", record.weekdays | weekdays),
        ("Time", record.start_time | time ~ " – " ~ record.end_time | time),
        ("Room", record.space),
        ("Instructor", record.instructor),
        ("Capacity", record.capacity),
      ]) }}
    {% endcall %}
    {% call ui.section("Booking") %}
      {% set day_count = record.booking_window_days %}
      {{ ui.detail_list([
        ("For", parts.ages(record)),
        ("Memberships", membership_types | join(", ") or "All"),
        ("Opens", day_count ~ (" day before" if day_count == 1 else " days before") if day_count else "Right away"),
        ("Weekly bookings", "Up to " ~ record.branch.weekly_booking_percent ~ "% of the spots"),
      ]) }}
    {% endcall %}
    {{ parts.about_section(record) }}
  </div>
</div>
{% endblock %}
