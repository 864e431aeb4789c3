{% extends "details.html" %}
{% set health, caregivers, timezone = sheet.health, sheet.caregivers, record.household.branch.timezone %}

{% macro phone_link(phone) %}{% if phone %}<a href="tel:{{ phone | urlencode }}">{{ phone }}</a>{% else %}No phone{% endif %}{% endmacro %}

{% block subtitle %}Safety sheet · Age {{ sheet.age }} · {{ ui.household_link(context, record.household) }} · This view has been logged{% endblock %}

{% block content %}
{% if sheet.photo_uri %}{{ ui.person_photo(record) }}{% endif %}
{% for entry in caregivers.restrictions %}{{ ui.notice("Do not release to " ~ entry.name ~ ". " ~ entry.note, "danger") }}{% endfor %}
{% if caregivers.is_phone_missing %}{{ ui.notice("No adult's phone number is on file. Ask for one at drop-off.", "warning") }}{% endif %}
<div class="columns">
  <div class="stack">
    {% call ui.section("Health") %}
      <ul class="item-list">
        {% for allergy in health.allergies %}<li><p>{{ ui.tag("Allergy", "danger") }} {{ allergy }}</p></li>{% endfor %}
        {% for medication in health.medications %}<li><p>{{ ui.tag("Medication", "warning") }} {{ medication.name }}</p><small>{{ medication.dose }}</small></li>{% endfor %}
        {% if health.conditions %}<li><p class="prose">{{ ui.tag("Condition", "warning") }} {{ health.conditions }}</p></li>{% endif %}
        {% if not (health.allergies or health.medications or health.conditions) %}<li><small>No allergies, medications or conditions on file.</small></li>{% endif %}
      </ul>
    {% endcall %}
    {% call ui.section("Doses in the last 90 days") %}
      {% call(dose) ui.table(["When", "Medication", "Given by"], sheet.doses, "None logged.") %}
        <td class="nowrap">{{ dose.given_at | local_datetime(timezone) }}</td>
        <td>{{ dose }}{% if dose.retracted_at %} {{ ui.tag("Logged by mistake", "danger") }}<small>{{ dose.retraction_reason }}</small>{% endif %}</td>
        <td>{{ dose.given_by_name }}</td>
      {% endcall %}
    {% endcall %}
    {% call ui.section("From the forms") %}
      {% call(item) ui.table(["Question", "Answer"], sheet.form_answers, "No answers on file.") %}
        <td>{{ item.label }}</td>
        <td>{{ "Yes" if item.answer is true else "No" if item.answer is false else item.answer }}</td>
      {% endcall %}
    {% endcall %}
    {% call ui.section("Immunizations") %}
      {% call(item) ui.table(["Vaccine", "Date", "File"], sheet.immunizations, "No records on file.") %}
        <td>{{ item.vaccine }}</td>
        <td class="nowrap">{{ item.date | date }}</td>
        <td>{% if item.upload_id %}<a href="{{ build_record_url('safety-sheets', record.id, 'files/' ~ item.upload_id) }}">Open file</a>{% else %}—{% endif %}</td>
      {% endcall %}
    {% endcall %}
  </div>
  <div class="stack">
    {% if caregivers.guardians %}
      {% call ui.section("Parents and guardians") %}
        <ul class="item-list">
          {% for guardian in caregivers.guardians %}
          <li><p>{{ guardian.name }} {{ ui.tag("Can pick up", "success") if guardian.is_pickup else ui.tag("Not a pickup") }}</p><small>{{ phone_link(guardian.phone) }}</small></li>
          {% endfor %}
        </ul>
      {% endcall %}
    {% endif %}
    {% call ui.section("Other contacts") %}
      <ul class="item-list">
        {% for link in caregivers.other_contacts %}
        <li>
          <p>{{ link.name }} {% if link.is_emergency %}{{ ui.tag("Emergency") }}{% endif %} {% if link.is_pickup %}{{ ui.tag("Can pick up", "success") }}{% endif %}</p>
          <small>{{ link.relationship }} · {{ phone_link(link.phone) }}</small>
        </li>
        {% else %}
        <li><small>None on file.</small></li>
        {% endfor %}
      </ul>
    {% endcall %}
    {% if caregivers.restrictions %}
      {% call ui.section("Do not release", [("Remove an entry", build_record_url("safety-sheets", record.id, "allow-release"))]) %}
        <ul class="item-list">
          {% for entry in caregivers.restrictions %}
          <li><p>{{ entry.name }}</p><small>Added by {{ "the front desk" if entry.is_from_desk else "the household" }} · {{ entry.created_at | local_date(timezone) }}</small></li>
          {% endfor %}
        </ul>
      {% endcall %}
    {% endif %}
  </div>
</div>
{% endblock %}
