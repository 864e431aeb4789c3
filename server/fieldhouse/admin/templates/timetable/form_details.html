{% extends "details.html" %}

{% block subtitle %}{{ record.branch }} · Signed {{ "once a year" if record.is_annual else "at each registration" }}{% endblock %}

{% block content %}
{% set selected_number = request.query_params.get("version", "") | int(record.version) %}
<div class="columns">
  <div class="stack">
    {% for version, _ in versions if version.version == selected_number %}
      {% if version.version != record.version %}{{ ui.notice("This is an earlier version. Members no longer sign it.", "warning") }}{% endif %}
      {% call ui.section("Text") %}<p class="prose">{{ version.body }}</p>{% endcall %}
      {% call ui.section("Questions") %}
        {% call(question) ui.table(["Question", "Answer", "Required"], version.questions, "None. Members only read and sign.") %}
          <td>{{ question.label }}</td>
          <td>{{ type_labels[question.type] }}<small>{{ question.options | join(" · ") }}</small></td>
          <td>{{ "Yes" if question.is_required else "No" }}</td>
        {% endcall %}
      {% endcall %}
    {% else %}
      {{ ui.notice("That version doesn't exist. Choose one from the list.", "warning") }}
    {% endfor %}
  </div>
  <div class="stack">
    {% call ui.section("Versions") %}
      {% call(row) ui.table(["Version", "Signatures"], versions, numeric=["Signatures"]) %}
        {% set version, signature_count = row %}
        <td>
          <a class="record-link" href="?version={{ version.version }}">{{ version }}</a>
          {% if version.version == record.version %}{{ ui.tag("Current", "success") }}{% endif %}
          <small>{{ version.published_at | local_date(record.branch.timezone) }}</small>
        </td>
        <td class="numeric">{{ signature_count }}</td>
      {% endcall %}
    {% endcall %}
    {% call ui.section("Required by") %}
      {% call(program) ui.table(["Program"], programs, "No current program requires it.") %}
        <td>{{ ui.record_link("programs", program) }}</td>
      {% endcall %}
    {% endcall %}
  </div>
</div>
{% endblock %}
