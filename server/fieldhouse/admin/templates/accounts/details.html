{% extends "details.html" %}

{% block subtitle %}{{ ui.status_tag("active" if record.is_active else "disabled") }}{% endblock %}

{% block content %}
{{ ui.detail_list([
  ("Email", record.email),
  ("Role", record.role | label),
  ("Branches", "All branches" if record.has_all_branches else record.branches | join(", ")),
]) }}
{% endblock %}
