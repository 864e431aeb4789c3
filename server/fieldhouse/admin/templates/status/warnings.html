{# For the start page. Every role sees a stoppage, because the desk notices it first. #}
{% set status_url = build_view_url("status") %}
{% set can_open_status = get_context(request).can_open_view(status_url) %}
{% set link = ("System status", status_url) if can_open_status else none %}
{% set advice = "" if can_open_status else " Please tell your administrator." %}

{% if status.is_worker_stopped %}
  {{ ui.notice("The worker isn't running, so mail, autopay, refunds and waitlist offers are waiting." ~ advice, "warning", link) }}
{% elif status.is_mail_paused %}
  {{ ui.notice("Mail can't be sent right now. It is kept, and goes out when the mail server accepts it." ~ advice, "warning", link) }}
{% endif %}
{% if can_open_status and status.failing_job_names %}
  {{ ui.notice("A background job is failing.", "warning", link) }}
{% endif %}
{% if can_open_status and status.undeliverable_count %}
  {{ ui.notice("{:,} {} couldn't be delivered.".format(status.undeliverable_count, "mail" if status.undeliverable_count == 1 else "mails"), "warning", link) }}
{% endif %}
