{% extends "details.html" %}

{% block subtitle %}{{ ui.status_tag("expired" if record.has_ended else "active") }} {{ record.household }}{% endblock %}

{% block content %}
{{ ui.detail_list([
  ("Household", ui.household_link(context, record.household)),
  ("Aid", record.percent ~ "% off programs, events and dues"),
  ("Last day", record.ends_on | date),
]) }}
{% endblock %}
