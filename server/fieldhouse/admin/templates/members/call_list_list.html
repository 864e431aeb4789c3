{% extends "list.html" %}

{% block subtitle %}Changes that affect someone with no login or email.{% endblock %}
{% block search_hint %}Change or record{% endblock %}
{% block empty_text %}When we can't tell someone about a change, their phone number is kept here.{% endblock %}

{% block table %}
{% call(entry) ui.table(["Change", "When", "By", "People to call"], records, numeric=["People to call"]) %}
  <td>{{ ui.record_link("call-lists", entry) }}<small>{{ entry.record_label }}</small></td>
  <td class="nowrap">{{ entry.created_at | local_datetime(entry.branch.timezone if entry.branch else context.default_timezone) }}</td>
  <td>{{ entry.account }}</td>
  <td class="numeric">{{ entry.unreached_person_ids | length }}</td>
{% endcall %}
{% endblock %}
