{% extends "details.html" %}
{% import "registrations/macros.html" as parts with context %}
{% import "timetable/parts.html" as timetable %}
{% set timezone = record.branch.timezone %}
{% set attendance_rows = roster.rows | selectattr("enrolled_span") | list %}
{% set waitlist_rows = roster.rows | selectattr("is_waitlisted") | list %}
{% set offer_note = ", and " ~ roster.offered_spot_count ~ " offered to the waitlist" if roster.offered_spot_count else "" %}
{% set can_send_messages = get_context(request).has_permission(Permission.SEND_MESSAGES) %}
{% set tone_by_mark = {"present": "success", "late": "warning", "absent": "danger"} %}

{% macro person_cells(row) %}
<td>{{ ui.record_link("registrations", row.registration, row.person) }}<small>Age {{ row.age }} · {{ row.person.member_number }}</small></td>
<td>{{ row.contact }}<small>{{ row.contact.phone or row.contact.email or "" }}</small></td>
{% endmacro %}

{% block subtitle %}{{ timetable.offering_tag(record) }} {{ record.kind | label }} · {{ parts.schedule(record) }} · {{ record.branch }}{% endblock %}

{% block actions %}
  {{ super() }}
  {% if can_send_messages and roster.rows | selectattr("is_confirmed") | list %}
    {{ ui.button_link("Message roster", build_view_url("messages", "new", audience="roster:" ~ record.id)) }}
  {% endif %}
  {% if context.has_permission(Permission.EXPORT_DATA) %}
    {{ ui.button_link("Export for Excel", build_record_url("rosters", record.id, "exports/roster?format=xlsx")) }}
    {{ ui.button_link("Export CSV", build_record_url("rosters", record.id, "exports/roster")) }}
  {% endif %}
  {% if context.can_open_view(offering_url) %}{{ ui.button_link("View " ~ record.kind, offering_url) }}{% endif %}
{% endblock %}

{% block content %}
<div class="stack">
  {% call ui.section("Signed up or waiting when it was cancelled" if record.cancelled_at else "Signed up: " ~ roster.signed_up_spot_count ~ " of " ~ record.capacity ~ offer_note) %}
    {% set headings = ["Name", "Contact", "Status"] + (["Checked in"] if record.kind == "event" else ["Extras"] if roster.extra_counts else []) %}
    {% call(row) ui.table(headings, roster.rows | rejectattr("is_waitlisted") | rejectattr("has_withdrawn") | list, "Nobody has signed up yet.") %}
      {{ person_cells(row) }}
      <td>
        {{ parts.status_tag(row.registration) }}
        {% if row.was_waitlisted %}{{ ui.tag("Was on the waitlist") }}{% endif %}
        {% if row.is_payment_due %}{{ ui.tag("Payment due", "warning") }}{% endif %}
        {% if row.is_confirmed and not row.has_signed_forms %}{{ ui.tag("Forms missing", "warning") }}{% endif %}
      </td>
      {% if record.kind == "event" %}<td>{{ row.scanned_ticket_count }} of {{ row.quantity }}</td>{% endif %}
      {% if "Extras" in headings %}<td>{{ row.extra_names | join(", ") or "—" }}</td>{% endif %}
    {% endcall %}
    {% if "Extras" in headings %}<p class="hint">{% for name, count in roster.extra_counts.items() %}{{ name }}: {{ count }}{{ " · " if not loop.last else "" }}{% endfor %}</p>{% endif %}
  {% endcall %}

  {% if waitlist_rows %}
    {% call ui.section("Waitlist", [("Message waitlist", build_view_url("messages", "new", audience="waitlist:" ~ record.id))] if can_send_messages else []) %}
      {% call(row) ui.table(["Name", "Contact", "Position", "Joined"], waitlist_rows) %}
        {{ person_cells(row) }}
        <td>{{ row.waitlist_position or parts.status_tag(row.registration) }}</td>
        <td class="nowrap">{{ row.registration.created_at | local_datetime(timezone) }}</td>
      {% endcall %}
    {% endcall %}
  {% endif %}

  {% set has_several_pages = occurrence_page.row_count > occurrence_page.size %}
  {% if attendance_rows or has_several_pages %}
    {% set occurrences = occurrence_page.records %}
    {% call ui.section("Attendance", id="attendance") %}
      {% if has_several_pages %}
        <nav class="pagination" aria-label="Sessions">
          <p>Sessions {{ occurrence_page.offset + 1 }}–{{ occurrence_page.offset + occurrences | length }} of {{ occurrence_page.row_count }}, newest first</p>
          {% if occurrence_page.number > 1 %}{{ ui.button_link("Newer", "?page=" ~ (occurrence_page.number - 1) ~ "#attendance") }}{% endif %}
          {% if occurrence_page.has_next %}{{ ui.button_link("Older", "?page=" ~ (occurrence_page.number + 1) ~ "#attendance") }}{% endif %}
        </nav>
      {% endif %}
      {% call(row) ui.table(["Name"] + occurrences | map(attribute="starts_at") | map("local_date", timezone) | list, attendance_rows, "Nobody was enrolled for these sessions.") %}
        <td class="nowrap">{{ row.person }}{% if row.has_withdrawn %}<small>Withdrawn</small>{% endif %}</td>
        {% for occurrence in occurrences %}
          {% set attendance = row.attendance.get(occurrence.id) %}
          <td>
            {% if attendance and attendance.mark %}{{ ui.tag(attendance.label, tone_by_mark[attendance.mark]) }}
            {% elif row.was_enrolled_for(occurrence) %}—
            {% else %}<small>Not enrolled</small>{% endif %}
            {% if attendance and attendance.is_pickup_flagged %}{{ ui.tag("Pickup alert", "danger") }}{% endif %}
            {% if attendance and attendance.picked_up_at %}
              <small>Left with {{ attendance.pickup_adult_name }}, {{ attendance.picked_up_at | local_time(timezone) }}</small>
            {% endif %}
          </td>
        {% endfor %}
      {% endcall %}
    {% endcall %}
  {% endif %}
</div>
{% endblock %}
