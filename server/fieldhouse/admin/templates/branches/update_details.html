{% extends "details.html" %}

{% block subtitle %}
{{ record.branch }} · {{ "Scheduled for" if record.posted_at > get_current_time() else "Posted" }}
{{ record.posted_at | local_datetime(record.branch.timezone) }}
{% endblock %}

{% block content %}
<p class="prose">{{ record.body }}</p>
{% endblock %}
