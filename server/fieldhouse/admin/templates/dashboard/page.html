{% extends "layout.html" %}

{% macro tile(singular, plural, queue, url) %}
{% if get_context(request).can_open_view(url) %}
<a class="tile {{ 'has-items' if queue.count else '' }}" href="{{ url }}"><strong>{{ queue.count_label }}</strong> {{ singular if queue.count == 1 else plural }}</a>
{% endif %}
{% endmacro %}

{% macro preview(title, queue) %}
  {% set render_record = caller %}
  {% if queue.count %}
    {% call ui.section(title) %}
    <ul class="item-list">
      {% for record in queue.first_records %}<li>{{ render_record(record) }}</li>{% endfor %}
    </ul>
    {% endcall %}
  {% endif %}
{% endmacro %}

{% block title %}Today{% endblock %}
{% block subtitle %}{{ get_current_time() | local_date(context.default_timezone) }} · {{ context.branches | join(", ") }}{% endblock %}

{% block actions %}
<form class="search" role="search" action="{{ build_view_url('households') }}">
  <input type="search" name="search" aria-label="Find a member" placeholder="Find a member">
  <button aria-label="Search">{{ ui.icon("magnify") }}</button>
</form>
{% endblock %}

{% block content %}
{% include "status/warnings.html" %}
<nav class="tiles" aria-label="Needs attention">
  {{ tile("Rental request", "Rental requests", queues.rentals, build_view_url("rentals")) }}
  {{ tile("Open incident", "Open incidents", queues.incidents, build_view_url("incidents")) }}
  {{ tile("Failed payment", "Failed payments", queues.failed_payments, build_view_url("payments", status="failed")) }}
  {{ tile("Refund due", "Refunds due", queues.refunds, build_view_url("refunds")) }}
  {{ tile("Deletion request", "Deletion requests", queues.deletion_requests, build_view_url("deletion-requests")) }}
</nav>

<div class="columns">
  {% call ui.section("Today's sessions", [("Full schedule", build_view_url("sessions"))]) %}
    {% call(row) ui.table(["Time", "Session", "Booked"], occurrences, "Nothing is scheduled for today.") %}
      {% set occurrence, taken_spot_count, waitlist_count = row %}
      {% set branch = context.get_branch(occurrence.offering.branch_id) %}
      <td class="nowrap">
        {{ occurrence.starts_at | local_time(branch.timezone) }}
        <small>{{ "Ended" if occurrence.ends_at <= get_current_time() else "to " ~ occurrence.ends_at | local_time(branch.timezone) }}</small>
      </td>
      <td>
        {{ ui.record_link("sessions", occurrence, occurrence.offering.title) }}
        <small>{{ [branch if context.branches | length > 1 else none, occurrence.space, occurrence.instructor] | select | join(" · ") }}</small>
      </td>
      <td>
        {{ ui.occupancy(taken_spot_count, occurrence.offering.capacity) }}
        {% if waitlist_count %}{{ ui.tag(waitlist_count ~ " waiting", "warning") }}{% endif %}
      </td>
    {% endcall %}
    {% if occurrences | length == max_occurrence_count %}
    <p class="empty-text">The first {{ max_occurrence_count }} are shown. The rest are in the full schedule.</p>
    {% endif %}
  {% endcall %}

  <div class="stack">
    {% call(event) preview("Pickup alerts", queues.flagged_pickups) %}
      {% set offering = event.occurrence.offering %}
      <a href="{{ build_view_url('pickup-alerts') }}">{{ event.person }} left with {{ event.adult_name }}</a>
      {{ ui.tag("Not on the pickup list", "danger") }}
      <small>{{ offering.title }} · {{ event.occurred_at | local_datetime(offering.branch.timezone) }}</small>
    {% endcall %}
    {% call(registration) preview("Rental requests", queues.rentals) %}
      {% set offering = registration.offering %}
      {{ ui.record_link("rentals", registration, offering.title) }}
      <small>{{ registration.household.name }} · {{ offering.starts_at | local_datetime(context.get_branch(offering.branch_id).timezone) }}</small>
    {% endcall %}
    {% call(incident) preview("Open incidents", queues.incidents) %}
      {% set branch = context.get_branch(incident.branch_id) %}
      {{ ui.record_link("incidents", incident) }}
      <small>{{ branch }} · {{ incident.occurred_at | local_datetime(branch.timezone) }}</small>
    {% endcall %}
    {% call(invoice) preview("Autopay stopped after three declines", queues.failed_autopay) %}
      {{ ui.record_link("invoices", invoice, invoice.description) }}
      <small>{{ invoice.household.name }} · {{ invoice.balance_cents | money }} still due</small>
    {% endcall %}
    {% call(payment) preview("Card payments to check with the processor", queues.pending_payments) %}
      {{ ui.record_link("payments", payment, payment.household.name) }}
      <small>Pending since {{ payment.created_at | local_datetime(context.default_timezone) }}</small>
    {% endcall %}
    {% call(invoice) preview("Failed payments", queues.failed_payments) %}
      {{ ui.record_link("invoices", invoice, invoice.description) }}
      <small>{{ invoice.household.name if invoice.household else "Guest" }} · {{ invoice.balance_cents | money }} still due</small>
    {% endcall %}
    {% call(invoice) preview("Approved rentals not yet paid", queues.unpaid_rentals) %}
      {{ ui.record_link("invoices", invoice, invoice.description) }}
      <small>{{ invoice.household.name if invoice.household else "Guest" }} · {{ invoice.balance_cents | money }} balance</small>
    {% endcall %}
    {% call(refund) preview("Refunds due", queues.refunds) %}
      {{ ui.record_link("invoices", refund.invoice, refund.invoice.description) }}
      <small>{{ refund.invoice.household.name if refund.invoice.household else "Guest" }} · {{ refund.amount_cents | money }} to pay out</small>
    {% endcall %}
    {% call(deletion_request) preview("Deletion requests", queues.deletion_requests) %}
      {{ ui.record_link("deletion-requests", deletion_request, deletion_request.user.person) }}
      <small>Requested {{ deletion_request.requested_at | local_date(context.get_branch(deletion_request.branch_id).timezone) }}</small>
    {% endcall %}
    {% if not queues.values() | selectattr("count") | list %}
      {{ ui.empty_state("Nothing is waiting for you.", "All caught up") }}
    {% endif %}
  </div>
</div>
{% endblock %}
