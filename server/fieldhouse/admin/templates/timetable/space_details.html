{% extends "details.html" %}
{% import "ui.html" as ui %}
{% import "timetable/parts.html" as parts %}

{% macro booking_table(rows) %}
{% call(row) ui.table(["Session", "Date", "Time"], rows, "Nothing is scheduled here.") %}
  <td>{{ ui.record_link("sessions", row.occurrence) }}<small>{{ row.occurrence.offering.kind | label }}</small></td>
  <td class="nowrap">{{ parts.occurrence_day(row.occurrence) }}</td>
  <td class="nowrap">{{ parts.time_range(row.occurrence) }}</td>
{% endcall %}
{% endmacro %}

{% block subtitle %}
{{ ui.tag("For rent", "success") if terms and terms.is_listed else ui.tag("Not for rent") }}
{{ record.type | label }} · {{ record.branch }}
{% endblock %}

{% block content %}
{% if terms and terms.is_listed and not opening_rows %}
  {{ ui.notice("Members can't request this space until it has rental hours.", "warning") }}
{% endif %}
<div class="columns">
  <div class="stack">
    {% call ui.section("Rental terms", [("Edit terms" if terms else "Set terms", build_record_url("spaces", record.id, "rental-terms"))]) %}
      {% if terms %}
        {{ ui.detail_list([
          ("Price per hour", terms.hourly_cents | money),
          ("Most people", terms.max_headcount),
          ("Deposit", terms.deposit_percent ~ "%"),
          ("Cancellation deadline", terms.cancel_cutoff_hours ~ " hours before"),
          ("Description", terms.description),
        ]) }}
      {% else %}
        <p class="empty-text">Set a price and a headcount to rent this space out.</p>
      {% endif %}
    {% endcall %}
    {% call ui.section("Closures", [("Add closure", build_record_url("spaces", record.id, "add-closure"))]) %}
      {% call(closure) ui.table(["Reason", "From", "Until", "Action"], closures, "No closures are planned.", numeric=["Action"]) %}
        <td>{{ closure }}</td>
        <td class="nowrap">{{ closure.starts_at | local_datetime(record.branch.timezone) }}</td>
        <td class="nowrap">{{ closure.ends_at | local_datetime(record.branch.timezone) }}</td>
        <td class="numeric">{{ ui.button_link("Remove", build_record_url("spaces", record.id, "remove-closure") ~ "?closure=" ~ closure.id) }}</td>
      {% endcall %}
      {% if closed_rows %}
        {{ ui.notice("These sessions are still scheduled during a closure. Move or cancel them.", "warning") }}
        {{ booking_table(closed_rows) }}
      {% endif %}
    {% endcall %}
    {% call ui.section("Next sessions") %}{{ booking_table(next_rows) }}{% endcall %}
  </div>
  <div class="stack">
    {% call ui.section("Rental hours", [("Edit hours", build_record_url("spaces", record.id, "hours"))]) %}
      {% call(row) ui.table(["Days", "Hours"], opening_rows, "No hours yet.", numeric=["Hours"]) %}
        <td>{{ row.weekdays | weekdays }}</td>
        <td class="numeric">{{ row.opens_at | time }} – {{ row.closes_at | time }}</td>
      {% endcall %}
    {% endcall %}
    {% call ui.section("Extras", [("Edit extras", build_record_url("spaces", record.id, "extras"))]) %}
      {% call(extra) ui.table(["Extra", "Price"], extras, "No extras, such as a lifeguard or chairs.", numeric=["Price"]) %}
        <td>{{ extra.name }}</td>
        <td class="numeric">{{ extra.price_cents | money }}</td>
      {% endcall %}
    {% endcall %}
  </div>
</div>
{% endblock %}
