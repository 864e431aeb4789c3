{% extends "list.html" %}

{% block subtitle %}News that members read in the app.{% endblock %}
{% block search_hint %}Title{% endblock %}
{% block empty_text %}Post an update to tell members about closures, new classes and events.{% endblock %}

{% block table %}
{% call(update) ui.table(["Update", "Branch", "Date", "Status"], records) %}
  <td>{{ ui.record_link("updates", update) }}<small>{{ update.summary | truncate(90) }}</small></td>
  <td>{{ update.branch }}</td>
  <td class="nowrap">{{ update.posted_at | local_datetime(update.branch.timezone) }}</td>
  <td>{{ ui.tag("Scheduled") if update.posted_at > get_current_time() else ui.tag("Posted", "success") }}
    {% if update.urgent_until and update.urgent_until > get_current_time() %}{{ ui.tag("Urgent", "warning") }}{% endif %}</td>
{% endcall %}
{% endblock %}
