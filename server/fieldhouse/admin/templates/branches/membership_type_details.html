{% extends "details.html" %}

{% block content %}
{{ ui.detail_list([
  ("Household size", "Up to " ~ record.max_household_size),
  ("Members can book", record.features | map("label") | join(", ")),
]) }}
{% endblock %}
