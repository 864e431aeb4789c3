{% extends "details.html" %}
{% import "timetable/parts.html" as parts %}

{% block subtitle %}
{{ ui.tag("For rent", "success") if terms and terms.is_listed else ui.tag("Not for rent") }}
{{ record.type | label }} · {% if record.section_count > 1 %}{{ record.section_count | section_count(record.section_unit) }} · {% endif %}{{ record.branch }}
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
          ("Price per hour", terms.hourly_cents | money ~ ("" if terms.section_hourly_cents is none else ", or " ~ terms.section_hourly_cents | money ~ " a " ~ record.section_unit)),
          ("Approval", "At once" if terms.is_approved_instantly else "By the front desk"),
          ("Most people", terms.max_headcount),
          ("Deposit", terms.deposit_percent ~ "%"),
          ("Cancellation deadline", terms.cancel_cutoff_hours ~ " hours before"),
          ("Description", terms.description),
        ]) }}
      {% else %}
        <p class="empty-text">Set a price and a headcount to rent this space out.</p>
      {% endif %}
    {% endcall %}
    {% call ui.section("Closures", [("Close this space", build_view_url("closures", "new", branch=record.branch_id, space=record.id))]) %}
      {% call(closure) ui.table(["Reason", "From", "Until"], closures, "No closures are planned.") %}
        <td>{{ ui.record_link("closures", closure) }}</td>
        <td class="nowrap">{{ closure.starts_at | local_datetime(record.branch.timezone) }}</td>
        <td class="nowrap">{{ closure.ends_at | local_datetime(record.branch.timezone) }}</td>
      {% endcall %}
      {% if closed_rows %}
        {{ ui.notice("These sessions are still scheduled during a closure. Move or cancel them.", "warning") }}
        {{ parts.booking_table(closed_rows) }}
      {% endif %}
    {% endcall %}
    {% call ui.section("Next sessions") %}{{ parts.booking_table(next_rows) }}{% endcall %}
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
