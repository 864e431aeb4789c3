{% extends "details.html" %}

{% block title %}Call list{% if record.record_label %}: {{ record.record_label }}{% endif %}{% endblock %}
{% block subtitle %}{{ record.action }} · {{ record.created_at | local_datetime(record.branch.timezone if record.branch else context.default_timezone) }} · {{ record.account }}{% endblock %}

{% block actions %}
  {% set record_url = record.record_id and build_record_url(record.view_slug, record.record_id) %}
  {% if record_url and context.can_open_view(record_url) %}{{ ui.button_link("View what changed", record_url) }}{% endif %}
{% endblock %}

{% block content %}
{% include "members/unreached_section.html" %}
{% endblock %}
