{% extends "preview_form.html" %}

{% block preview %}
{% for warning in plan.warnings %}{{ ui.notice(warning, "warning") }}{% endfor %}
{% call ui.section("Check and confirm") %}{{ ui.detail_list(plan.details) }}{% endcall %}
{% endblock %}
