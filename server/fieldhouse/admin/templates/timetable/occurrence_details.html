{% extends "details.html" %}
{% import "timetable/parts.html" as parts %}
{% set offering = record.offering %}

{% block subtitle %}{{ parts.occurrence_tag(record) }}{{ offering.kind | label }} · {{ offering.branch }}{% endblock %}

{% block content %}
{% set parent_link %}
  {% if offering.kind == "program" %}{{ ui.permitted_link(context, build_record_url("programs", offering.id), offering) }}
  {% elif offering.kind == "event" %}{{ ui.permitted_link(context, build_record_url("events", offering.id), offering) }}
  {% elif offering.series_id %}{{ ui.permitted_link(context, build_record_url("classes", offering.series_id), offering ~ ", all dates") }}
  {% elif rental_registration_id %}<a class="record-link" href="{{ build_record_url('rentals', rental_registration_id) }}">Rental request</a>
  {% else %}{{ offering }}
  {% endif %}
{% endset %}
<div class="columns">
  <div class="stack">
    {% call ui.section("Details") %}
      {{ ui.detail_list([
        ("Date", parts.occurrence_day(record)),
        ("Time", parts.time_range(record)),
        ("Room", ui.permitted_link(context, build_record_url("spaces", record.space.id), record.room) if record.space else none),
        ("Instructor", record.instructor ~ " for " ~ record.regular_instructor if record.regular_instructor else record.instructor),
        ("Staff and volunteers", row.staff | join(", ")),
        (offering.kind | label, parent_link),
      ]) }}
    {% endcall %}
  </div>
  <div class="stack">
    {% if offering.kind != "rental" %}{{ parts.spots_section(row.occupancy, offering) }}{% endif %}
  </div>
</div>
{% endblock %}
