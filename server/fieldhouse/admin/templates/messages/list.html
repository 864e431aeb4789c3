{% extends "list.html" %}
{% import "messages/parts.html" as parts %}

{% block subtitle %}What admins and staff have sent to members, in the app and by email.{% endblock %}
{% block search_hint %}Subject or audience{% endblock %}
{% block empty_text %}Write to a roster, a waitlist, a program group or a whole branch.{% endblock %}

{% block table %}
{% call(message) ui.table(["Message", "Sent", "Status", "Reached"], records, numeric=["Reached"]) %}
  <td>{{ ui.record_link("messages", message) }}<small>{{ parts.audience(message) }}</small></td>
  <td class="nowrap">{{ message.sent_at | local_datetime(message.branch.timezone) }}<small>{{ message.author_name }} · {{ message.branch }}</small></td>
  <td>
    {{ parts.status_tag(message) }}
    {% if message.unreached_person_ids %}{{ ui.tag("{:,} not reached".format(message.unreached_person_ids | length), "warning") }}{% endif %}
  </td>
  <td class="numeric">{{ "{:,}".format(message.reached_count) }}</td>
{% endcall %}
{% endblock %}
