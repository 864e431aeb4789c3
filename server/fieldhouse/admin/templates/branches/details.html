{% extends "details.html" %}

{% block content %}
{{ ui.detail_list([
  ("Address", record.address),
  ("Phone", record.phone),
  ("Time zone", record.timezone | replace("_", " ")),
  ("Currency", record.currency),
  ("Opening hours", record.hours),
  ("Members can book", record.features | map("label") | join(", ")),
]) }}
{% endblock %}
