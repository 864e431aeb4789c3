{# The link for `block`, in the day view and the week view. #}
{% set occurrence, occupancy = block.item.occurrence, block.item.occupancy %}
{% set offering = occurrence.offering %}
{% set rental = rentals.get(offering.id) %}
{% set title = "Rental: " ~ rental.household.name if rental else offering.title %}
{% set status -%}
  {% if rental %}{{ rental.status | label }}
  {%- elif not is_published(offering) %}Draft
  {%- elif occupancy.waitlist_count %}Full · {{ occupancy.waitlist_count }} waiting
  {%- else %}{{ occupancy.taken_spot_count }} of {{ offering.capacity }}
  {%- endif %}
{%- endset %}
{% set sections = occurrence.first_section and format_sections(occurrence.space.section_unit, occurrence.first_section, occurrence.last_section) %}
{% set summary = [status, sections, occurrence.instructor] | select | join(" · ") %}
<a
  class="calendar-entry {{ 'rental' if rental else offering.category }} {{ '' if is_published(offering) else 'draft' }}"
  href="{{ build_record_url('rentals', rental.id) if rental else build_record_url('sessions', occurrence.id) }}"
  title="{{ title }} · {{ parts.time_range(occurrence) }} · {{ summary }}"
  data-start="{{ block.minutes.start - hours.start * 60 }}"
  data-duration="{{ block.minutes | length }}"
  data-track="{{ block.track_index }}"
  data-tracks="{{ block.track_count }}">
  <strong>{{ title }}</strong>
  <span>{{ occurrence.starts_at | local_time(branch.timezone) ~ " · " ~ status if period == "week" and block.minutes.start else summary }}</span>
</a>
