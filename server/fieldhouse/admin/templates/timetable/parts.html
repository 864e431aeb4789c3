{% import "ui.html" as ui %}

{% macro time_range(occurrence) -%}
{% set timezone = occurrence.offering.branch.timezone %}
{{ occurrence.starts_at | local_time(timezone) }} – {{ occurrence.ends_at | local_time(timezone) }}
{%- endmacro %}

{% macro occurrence_day(occurrence) -%}
{% set day = get_local_date(occurrence.starts_at, occurrence.offering.branch.timezone) %}
{{ [day.isoweekday()] | weekdays }}, {{ day | date }}
{%- endmacro %}

{% macro date_range(offering) -%}
{% set first_date = offering.starts_at | local_date(offering.branch.timezone) %}
{% set last_date = offering.ends_at | local_date(offering.branch.timezone) %}
{{ first_date if first_date == last_date else first_date ~ " – " ~ last_date }}
{%- endmacro %}

{% macro ages(listing) -%}
{% if listing.min_age and listing.max_age is not none %}Ages {{ listing.min_age }}–{{ listing.max_age }}
{%- elif listing.min_age %}Ages {{ listing.min_age }} and up
{%- elif listing.max_age is not none %}Up to age {{ listing.max_age }}
{%- else %}All ages
{%- endif %}
{%- endmacro %}

{% macro offering_tag(offering) %}
  {% set now = get_current_time() %}
  {% if offering.cancelled_at %}{{ ui.tag("Cancelled", "danger") }}
  {% elif offering.ends_at <= now %}{{ ui.tag("Ended") }}
  {% elif offering.starts_at <= now %}{{ ui.tag("In progress") }}
  {% elif offering.registration_opens_at and offering.registration_opens_at > now %}{{ ui.tag("Not open yet", "warning") }}
  {% else %}{{ ui.tag("Open", "success") }}
  {% endif %}
{% endmacro %}

{% macro series_tag(series) %}
  {% set remaining_days = (series.last_date - get_local_date(get_current_time(), series.branch.timezone)).days %}
  {% if remaining_days < 0 %}{{ ui.tag("Ended") }}
  {% elif remaining_days < 14 %}{{ ui.tag("Ends soon", "warning") }}
  {% endif %}
{% endmacro %}

{% macro occurrence_tag(occurrence) %}
  {% if occurrence.cancelled_at %}{{ ui.tag("Cancelled", "danger") }}
  {% elif occurrence.ends_at <= get_current_time() %}{{ ui.tag("Ended") }}
  {% elif occurrence.starts_at <= get_current_time() %}{{ ui.tag("Now", "success") }}
  {% endif %}
{% endmacro %}

{% macro spots(occupancy, offering) %}
{{ ui.occupancy(occupancy.taken_spot_count, offering.capacity) }}
{% if occupancy.waitlist_count %}<small>{{ occupancy.waitlist_count }} waiting</small>{% endif %}
{% endmacro %}

{% macro staffing(row) %}
{{ row.occurrence.instructor or ("" if row.staff else "—") }}
{% if row.staff %}<small>Staff: {{ row.staff | join(", ") }}</small>{% endif %}
{% endmacro %}

{# The occurrences of one program or class. #}
{% macro occurrence_table(rows, has_spots, empty_text="") %}
{% call(row) ui.table(["Date", "Room", "Instructor"] + (["Booked"] if has_spots else []), rows, empty_text) %}
  {% set occurrence = row.occurrence %}
  <td class="nowrap">
    {{ ui.record_link("sessions", occurrence, occurrence_day(occurrence)) }}
    {{ occurrence_tag(occurrence) }}
    <small>{{ time_range(occurrence) }}</small>
  </td>
  <td>{{ occurrence.space or "—" }}</td>
  <td>{{ staffing(row) }}</td>
  {% if has_spots %}<td>{{ "—" if occurrence.cancelled_at else spots(row.occupancy, occurrence.offering) }}</td>{% endif %}
{% endcall %}
{% endmacro %}

{% macro about_section(listing) %}
{% call ui.section("What members read") %}
  {{ ui.detail_list([
    ("Category", listing.category | label),
    ("Description", listing.description),
    ("What to bring", listing.what_to_bring),
  ]) }}
{% endcall %}
{% endmacro %}

{% macro spots_section(occupancy, offering) %}
{% call ui.section("Signed up", [("Roster", build_record_url("rosters", offering.id))]) %}
  <p class="spots">{{ spots(occupancy, offering) }}</p>
{% endcall %}
{% endmacro %}
