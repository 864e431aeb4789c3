{% extends "list.html" %}

{% block subtitle %}Snow days, repairs and other times when the branch or a space can't be used.{% endblock %}
{% block empty_text %}No closures are planned.{% endblock %}

{% block table %}
{% call(closure) ui.table(["Reason", "What closes", "From", "Until"], records) %}
  <td>{{ ui.record_link("closures", closure) }}</td>
  <td>{{ closure.space or "The whole branch" }}<small>{{ closure.branch }}</small></td>
  <td class="nowrap">{{ closure.starts_at | local_datetime(closure.branch.timezone) }}</td>
  <td class="nowrap">{{ closure.ends_at | local_datetime(closure.branch.timezone) }}</td>
{% endcall %}
{% endblock %}
