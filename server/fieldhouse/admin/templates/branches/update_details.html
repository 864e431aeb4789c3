{% extends "details.html" %}

{% block subtitle %}
{{ record.branch }} · {{ "Scheduled for" if record.posted_at > get_current_time() else "Posted" }}
{{ record.posted_at | local_datetime(record.branch.timezone) }}
{% if record.urgent_until %}· Urgent until {{ record.urgent_until | local_datetime(record.branch.timezone) }}{% endif %}
{% endblock %}

{% block extra_actions %}
  {% if not message %}{{ ui.button_link("Notify members", build_record_url("updates", record.id, "notify")) }}{% endif %}
{% endblock %}

{% block content %}
{% if message %}
  {{ ui.notice("Members will be notified." if message.is_pending else "Members were notified.", link=("View message", build_record_url("messages", message.id))) }}
{% endif %}
<p class="prose">{{ record.body }}</p>
{% endblock %}
