{% extends "details.html" %}
{% import "timetable/parts.html" as parts %}

{% block subtitle %}{{ parts.offering_tag(record) }}{{ record.branch }} · {{ parts.date_range(record) }}{% endblock %}

{% block content %}
{% set timezone = record.branch.timezone %}
{% set next_occurrence = rows | selectattr("is_changeable") | map(attribute="occurrence") | first %}
{% if next_occurrence is undefined %}
  {% set occurrence_links = [] %}
{% elif record.kind == "program" %}
  {% set occurrence_links = [
    ("Add meetings", build_record_url("programs", record.id, "add-meetings")),
    ("Change upcoming", build_record_url("sessions", next_occurrence.id, "edit") ~ "?scope=following"),
    ("Assign staff", build_record_url("sessions", next_occurrence.id, "assign-staff") ~ "?scope=following"),
  ] %}
{% else %}
  {% set occurrence_links = [
    ("Change time or room", build_record_url("sessions", next_occurrence.id, "edit")),
    ("Assign staff", build_record_url("sessions", next_occurrence.id, "assign-staff")),
  ] %}
{% endif %}
<div class="columns">
  <div class="stack">
    {% call ui.section("Meetings" if record.kind == "program" else "When and where", occurrence_links) %}
      {{ parts.occurrence_table(rows, has_spots=false) }}
    {% endcall %}
    {{ parts.about_section(record) }}
  </div>
  <div class="stack">
    {{ parts.spots_section(rows[0].occupancy, record) }}
    {% call ui.section("Registration") %}
      {{ ui.detail_list([
        ("Price", record.price_cents | money if record.price_cents else "Free"),
        ("For", parts.ages(record)),
        ("Memberships", membership_types | join(", ") or "All"),
        ("Opens", record.registration_opens_at | local_datetime(timezone) if record.registration_opens_at else "Right away"),
        ("Cancel by", (record.cancel_deadline or record.starts_at) | local_datetime(timezone)),
      ]) }}
    {% endcall %}
    {% if record.kind == "program" %}{% include "billing/price_rules.html" %}{% endif %}
    {% if record.forms %}
    {% call ui.section("Forms to sign") %}
      {% call(form) ui.table(["Form"], record.forms) %}<td>{{ ui.record_link("forms", form) }}</td>{% endcall %}
    {% endcall %}
    {% endif %}
    {% set upload_url = build_record_url(view.slug, record.id, "upload-photo") %}
    {% if record.photo %}
    {% call ui.section("Photo", [("Replace", upload_url), ("Remove", build_record_url(view.slug, record.id, "remove-photo"))]) %}
      <img class="cover-photo" src="{{ build_record_url(view.slug, record.id, 'files/photo') }}" alt="{{ record }}">
    {% endcall %}
    {% else %}
    {% set artwork_links = [("Choose artwork", build_record_url(view.slug, record.id, "artwork"))] if record.kind == "program" else [] %}
    {% call ui.section("Photo", artwork_links + [("Upload photo", upload_url)]) %}
      <p class="empty-text">Without a photo, the app shows the artwork “{{ motif_label }}”.</p>
    {% endcall %}
    {% endif %}
  </div>
</div>
{% endblock %}
