{% extends "preview_form.html" %}

{% block head %}
<link rel="stylesheet" href="/static/admin/membership-change.css">
{% endblock %}

{% block preview %}
{% for warning in plan.warnings %}{{ ui.notice(warning, "warning") }}{% endfor %}
{% call ui.section("Check and confirm") %}{{ ui.detail_list(plan.details) }}{% endcall %}
{% endblock %}
