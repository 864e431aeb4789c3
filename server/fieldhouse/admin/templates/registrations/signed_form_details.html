{% extends "details.html" %}
{% set version, registration = record.form_version, record.registration %}

{% block title %}{{ version.form }}{% endblock %}
{% block subtitle %}{{ version }}, as signed for {{ record.person }}{% endblock %}

{% block content %}
<div class="columns">
  <div class="stack">
    {% call ui.section("Text") %}<p class="prose">{{ version.body }}</p>{% endcall %}
    {% if version.questions %}
      {% call ui.section("Answers") %}
        {% call(question) ui.table(["Question", "Answer"], version.questions) %}
          {% set answer = record.answers.get(question.id) %}
          <td>{{ question.label }}</td>
          <td>{{ "Yes" if answer is true else "No" if answer is false else answer or "—" }}</td>
        {% endcall %}
      {% endcall %}
    {% endif %}
  </div>
  {% call ui.section("Signature") %}
    {{ ui.detail_list([
      ("Signed as", record.signed_name),
      ("On paper", "Recorded by " ~ clerk) if clerk else ("Login", record.signed_by_user and record.signed_by_user.email),
      ("Signed", record.signed_at | local_datetime(registration.offering.branch.timezone)),
      ("Registration", registration if registration.status == "draft" else ui.record_link("registrations", registration)),
    ]) }}
  {% endcall %}
</div>
{% endblock %}
