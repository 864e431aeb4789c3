{% extends "details.html" %}

{% block content %}
{{ ui.detail_list([("Address", record.address), ("Tax ID", record.tax_id)]) }}
{% endblock %}
