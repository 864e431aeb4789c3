{# Imported with context, which the money filter needs. #}
{% import "ui.html" as ui %}
{% import "timetable/parts.html" as timetable %}

{% macro schedule(offering) -%}
{% set timezone = offering.branch.timezone %}
{% if offering.kind == "program" %}
{{ timetable.date_range(offering) }}
{%- else %}
{% set weekday = [get_local_date(offering.starts_at, timezone).isoweekday()] | weekdays %}
{{ weekday }}, {{ offering.starts_at | local_datetime(timezone) }} – {{ timetable.end_time(offering, timezone) }}
{%- endif %}
{%- endmacro %}

{% macro status_tag(registration) -%}
{% set status = registration | effective_status %}
{% if status != registration.status %}{{ ui.tag("Expired") }}
{%- elif registration.offered_spot_count %}{{ ui.tag(registration.offered_spot_count ~ " of " ~ registration.spot_count ~ " spots offered", "warning") }}
{%- elif registration.state == "offered" %}{{ ui.tag("Spot offered", "warning") }}
{%- elif registration.state == "offer_expired" %}{{ ui.tag("Offer expired") }}
{%- elif status == "pending_payment" %}{{ ui.tag("Checking out", "warning") }}
{%- else %}{{ ui.status_tag(status) | trim }}
{%- endif %}
{%- endmacro %}

{% macro rental_summary(registration, rental) %}
{% set extras %}
{% for extra in rental.extras %}
{{ extra.name }}, {{ extra.price_cents | money }}
{% endfor %}
{% endset %}
{{ ui.detail_list([
  ("Requested by", registration.sorted_participants | map(attribute="person") | join(", ")),
  ("What it's for", rental.purpose),
  ("People", rental.headcount),
  ("Hours", rental.hour_count ~ " × " ~ rental.hourly_cents | money),
  ("Extras", extras),
  ("Total", registration.offering.price_cents | money),
  ("Due on approval", rental.due_on_approval_cents | money ~ (" deposit" if rental.payment_option == "deposit" else "")),
]) }}
{% endmacro %}
