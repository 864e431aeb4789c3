{% extends "details.html" %}
{% import "messages/parts.html" as parts %}

{% block subtitle %}{{ parts.status_tag(record) }} {{ parts.audience(record) }} · {{ record.author_name }}, {{ record.sent_at | local_datetime(record.branch.timezone) }}{% endblock %}

{% block actions %}
  {% if record.update_id %}{{ ui.button_link("View update", build_record_url("updates", record.update_id)) }}{% endif %}
{% endblock %}

{% block content %}
<div class="stack">
  {% if record.is_pending %}
    {{ ui.notice("Who was reached appears here once the message has gone to everyone.", link=("Refresh", request.url.path)) }}
  {% else %}
    {{ parts.totals(record, record) }}
  {% endif %}
  {{ parts.text(record) }}
  {% if persons %}{% include "members/unreached_section.html" %}{% endif %}
</div>
{% endblock %}
