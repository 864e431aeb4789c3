{% extends "list.html" %}

{% macro format_instant(instant) %}{{ instant | local_datetime(get_context(request).default_timezone) }}{% endmacro %}

{% block subtitle %}Background jobs and outgoing mail, for all branches.{% endblock %}
{% block actions %}{% if records %}{{ super() }}{% endif %}{% endblock %}

{% block content %}
<div class="columns">
  {% call ui.section("Outgoing mail") %}
    {% if status.is_mail_paused %}
      {{ ui.notice("The mail server isn't accepting mail. Check its login, sender address and daily limit. Sending is tried again every minute, and nothing is lost.", "warning") }}
    {% endif %}
    {{ ui.detail_list([
      ("State", ui.tag("Paused", "warning") if status.is_mail_paused else ui.tag("Waiting for the worker", "warning") if status.is_worker_stopped else ui.tag("Sending", "success")),
      ("Waiting", "{:,}".format(status.waiting_count)),
      ("Oldest waiting since", format_instant(status.oldest_waiting_at) if status.oldest_waiting_at else none),
      ("Undeliverable", "{:,}".format(status.undeliverable_count)),
    ] + ([
      ("Paused since", format_instant(status.paused_at)),
      ("Server's answer", status.pause_reason),
    ] if status.is_mail_paused else [])) }}
  {% endcall %}

  {% call ui.section("Worker") %}
    {% if status.is_worker_stopped %}
      {{ ui.notice("Start the worker on the server. It then catches up on everything that is waiting.", "warning") }}
    {% elif status.failing_job_names %}
      {{ ui.notice("The worker's log on the server has the cause of each failure.", "warning") }}
    {% endif %}
    {{ ui.detail_list([
      ("State", ui.tag("Not running", "danger") if status.is_worker_stopped else ui.tag("Running", "success")),
      ("Last ran", format_instant(status.last_run_at) if status.last_run_at else "Never"),
      ("Failing jobs", status.failing_job_names | sort | join(", ") if status.failing_job_names else "None"),
    ]) }}
  {% endcall %}
</div>

{% call ui.section("Undeliverable mail") %}
  {% if records %}
    <p class="empty-text">Correct a wrong address on the person's page. Their mail is then sent again, except for invitations, which you resend there. Mail stays on this list for 30 days.</p>
    {{ super() }}
  {% else %}
    <p class="empty-text">None. Mail that the server refuses for good is listed here.</p>
  {% endif %}
{% endcall %}
{% endblock %}

{% block table %}
{% call(message) ui.table(["Failed", "To", "Subject", "Server's answer"], records) %}
  <td class="nowrap">{{ format_instant(message.failed_at) }}</td>
  <td><a class="record-link" href="{{ build_view_url('people', search=message.recipient) }}">{{ message.recipient }}</a></td>
  <td>{{ message.subject }}</td>
  <td class="nowrap">{{ message.failure_reason }}</td>
{% endcall %}
{% endblock %}
