{% import "ui.html" as ui %}

{# Names the date of an end that is on a later day than the start. #}
{% macro end_time(record, timezone) -%}
{% set is_same_day = get_local_date(record.starts_at, timezone) == get_local_date(record.ends_at, timezone) %}
{{ record.ends_at | local_time(timezone) if is_same_day else record.ends_at | local_datetime(timezone) }}
{%- endmacro %}

{% macro time_range(occurrence) -%}
{% set timezone = occurrence.offering.branch.timezone %}
{{ occurrence.starts_at | local_time(timezone) }} – {{ end_time(occurrence, timezone) }}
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
{% if listing.min_age_months is not none or listing.max_age_months is not none %}
  {%- if listing.max_age_months is not none %}Ages {{ listing.min_age_months or (listing.min_age or 0) * 12 }}–{{ listing.max_age_months }} months
  {%- elif listing.max_age is not none %}{{ listing.min_age_months }} months to age {{ listing.max_age }}
  {%- else %}{{ listing.min_age_months }} months and up
  {%- endif %}
{%- elif listing.min_age and listing.max_age is not none %}Ages {{ listing.min_age }}–{{ listing.max_age }}
{%- elif listing.min_age %}Ages {{ listing.min_age }} and up
{%- elif listing.max_age is not none %}Up to age {{ listing.max_age }}
{%- else %}All ages
{%- endif %}
{%- endmacro %}

{% macro draft_tag(listing) %}
  {{ ui.tag("Draft" if listing.is_draft else "Publishes " ~ listing.publishes_at | local_datetime(listing.branch.timezone), "warning") }}
{% endmacro %}

{% macro offering_tag(offering) %}
  {% set now = get_current_time() %}
  {% if offering.cancelled_at %}{{ ui.tag("Cancelled", "danger") }}
  {% elif not is_published(offering) %}{{ draft_tag(offering) }}
  {% elif offering.ends_at <= now %}{{ ui.tag("Ended") }}
  {% elif offering.starts_at <= now %}{{ ui.tag("In progress") }}
  {% elif offering.registration_opens_at and offering.registration_opens_at > now %}{{ ui.tag("Not open yet", "warning") }}
  {% else %}{{ ui.tag("Open", "success") }}
  {% endif %}
{% endmacro %}

{% macro series_tag(series) %}
  {% set remaining_days = (series.last_date - get_local_date(get_current_time(), series.branch.timezone)).days %}
  {% if not is_published(series) %}{{ draft_tag(series) }}
  {% elif remaining_days < 0 %}{{ ui.tag("Ended") }}
  {% elif remaining_days < 14 %}{{ ui.tag("Ends soon", "warning") }}
  {% endif %}
{% endmacro %}

{% macro occurrence_tag(occurrence) %}
  {% if occurrence.cancelled_at %}{{ ui.tag("Cancelled", "danger") }}
  {% elif not is_published(occurrence.offering) %}{{ ui.tag("Draft", "warning") }}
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
  <td>{{ occurrence.room or "—" }}</td>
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
{% call ui.section("Signed up", [("Roster", build_record_url("rosters", offering.id))] if is_published(offering) else []) %}
  <p class="spots">{{ spots(occupancy, offering) }}</p>
{% endcall %}
{% endmacro %}

{% macro booking_table(rows) %}
{% call(row) ui.table(["Session", "Date", "Time"], rows, "Nothing is scheduled here.") %}
  <td>{{ ui.record_link("sessions", row.occurrence) }}<small>{{ row.occurrence.offering.kind | label }}</small></td>
  <td class="nowrap">{{ occurrence_day(row.occurrence) }}</td>
  <td class="nowrap">{{ time_range(row.occurrence) }}</td>
{% endcall %}
{% endmacro %}

{% macro branch_chips(context, selected_branch=none) %}
{% if context.branches | length > 1 %}
{% set selected_branch = selected_branch or context.get_selected_branch() %}
{% set other_parameters = context.request.url.remove_query_params("branch").query %}
<nav class="chips" aria-label="Branch" data-branch-chips>
  {% for branch in context.branches %}
  <a href="?{{ other_parameters ~ "&" if other_parameters else "" }}branch={{ branch.id }}" {% if branch == selected_branch %}aria-current="true"{% endif %}>{{ branch }}</a>
  {% endfor %}
</nav>
{% endif %}
{% endmacro %}

{# `items` is a list of (value, label). #}
{% macro totals(items) %}
<dl class="preview-totals">
  {% for value, label in items %}<div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>{% endfor %}
</dl>
{% endmacro %}

{% macro row_checkbox(name, value, is_checked, is_disabled=false) %}
<label class="option">
  <input type="checkbox" name="{{ name }}" value="{{ value }}" {{ "checked" if is_checked else "" }} {{ "disabled" if is_disabled else "" }}>
  <span>{{ caller() }}</span>
</label>
{% endmacro %}

{% macro selection_buttons(name) %}
<div class="selection-buttons">
  <button type="button" data-check="{{ name }}">Select all</button>
  <button type="button" data-uncheck="{{ name }}">Select none</button>
</div>
{% endmacro %}

{% macro holiday_dates(holiday) -%}
{{ holiday.first_date | date }}{% if holiday.last_date != holiday.first_date %} – {{ holiday.last_date | date }}{% endif %}
{%- endmacro %}
