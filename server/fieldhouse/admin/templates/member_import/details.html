{% extends "details.html" %}
{% from "member_import/status.html" import status_tag %}
{% set progress_title = {
  "checking": "Checking the file",
  "importing": "Importing members",
  "inviting": "Sending invitations",
}.get(record.status) %}

{% block head %}
{% if progress_title %}
  <meta http-equiv="refresh" content="2">
  <link rel="stylesheet" href="/static/admin/member-import.css">
{% endif %}
{% endblock %}

{% block subtitle %}
Uploaded {{ record.created_at | local_datetime(context.default_timezone) }} {{ status_tag(record) }}
{% endblock %}

{% block actions %}
  {% if record.status == "ready" %}
    {{ ui.post_button(request, "Import members", build_record_url("member-import", record.id, "confirm"), "primary") }}
  {% elif record.status == "failed" %}
    {{ ui.button_link("Upload corrected file", build_view_url("member-import", "new"), "primary") }}
  {% endif %}
  {% for action in view.list_available_actions(context, record) if action.slug == "mapping" %}
    {{ ui.button_link(action.label, build_record_url("member-import", record.id, "mapping"), "secondary" if record.status == "ready" else "primary") }}
  {% endfor %}
  {{ super() }}
{% endblock %}

{% block content %}
{% if progress_title %}
  <section class="import-progress">
    <h2>{{ progress_title }}{{ ": %d%%" % record.progress_percent if record.progress_percent else "…" }}</h2>
    <progress max="100" aria-label="{{ progress_title }}" {% if record.progress_percent %}value="{{ record.progress_percent }}"{% endif %}></progress>
    <p class="hint">This page updates by itself, and the work continues if you leave. If nothing changes for a few minutes, ask whoever runs your server to check its worker.</p>
  </section>
{% elif record.status == "ready" %}
  {% include "member_import/preview.html" %}
{% elif record.status in ("failed", "needs_mapping") %}
  {% include "member_import/problems.html" %}
{% else %}
  {% include "member_import/result.html" %}
{% endif %}
{% endblock %}
