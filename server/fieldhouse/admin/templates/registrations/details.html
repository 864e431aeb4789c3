{% extends "details.html" %}
{% import "billing/macros.html" as billing with context %}
{% import "registrations/macros.html" as parts with context %}
{% set offering, invoice = record.offering, record.invoice %}
{% set contact, timezone = record.household.head, offering.branch.timezone %}

{% block subtitle %}{{ parts.status_tag(record) }} {{ offering.kind | label }} · {{ parts.schedule(offering) }} · {{ offering.branch }}{% endblock %}

{% block content %}
{% if is_unpaid_rental %}
  {{ ui.notice("The " ~ rental.due_on_approval_cents | money ~ " due on approval hasn't been collected. The rental stays approved and its invoice is open.", "warning") }}
{% elif invoice and invoice.has_pending_payment %}
  {{ ui.notice("A card payment is being processed.", "warning") }}
{% endif %}
<div class="columns">
  <div class="stack">
    {% if rental %}
      {% call ui.section("Request") %}{{ parts.rental_summary(record, rental) }}{% endcall %}
      {% if record.status == "declined" %}
        {% call ui.section("Why it was declined") %}
          <p class="prose">{{ "Nobody answered the request before its start time." if rental.decline_reason is none else rental.decline_reason }}</p>
        {% endcall %}
      {% endif %}
    {% else %}
      {% call ui.section("People", [("Roster", build_record_url("rosters", offering.id))]) %}
        {% set unit = "Tickets" if offering.kind == "event" else "Spots" %}
        {% call(participant) ui.table(["Name", "Member number", unit], record.sorted_participants, numeric=[unit]) %}
          {% set person = participant.person %}
          <td>{{ ui.record_link("people", person) if context.has_branch(record.household.branch_id) and not person.removed_at else person }}<small>{{ participant.extra_names | join(", ") }}</small></td>
          <td>{{ "—" if person.removed_at else person.member_number }}</td>
          <td class="numeric">{{ participant.quantity }}</td>
        {% endcall %}
      {% endcall %}
    {% endif %}

    {% if form_statuses %}
      {% call ui.section("Forms") %}
        {% call(status) ui.table(["Form", "For", "Signed"], form_statuses) %}
          {% set signature, title = status.signature, status.form_version.form.title %}
          <td>{{ ui.record_link("signed-forms", signature, title) if signature else title }}<small>{{ status.form_version }}</small></td>
          <td>{{ status.person }}</td>
          <td>
            {% if signature %}
              {{ signature.signed_name }}<small>{{ signature.signed_at | local_datetime(timezone) }}</small>
            {% else %}
              {{ ui.tag("Not signed", "warning") }}
              {% if record.state == "confirmed" %}{{ ui.button_link("Record paper signature", build_record_url("registrations", record.id, "paper-signature") ~ "?person=" ~ status.person.id ~ "&form=" ~ status.form_version.id) }}{% endif %}
            {% endif %}
          </td>
        {% endcall %}
      {% endcall %}
    {% endif %}

    {% if invoice and invoice.status != "draft" %}
      {% call ui.section("Invoice") %}{{ billing.invoice_table([invoice]) }}{% endcall %}
    {% endif %}
  </div>

  {% call ui.section("Summary") %}
    {{ ui.detail_list([
      ("Household", ui.household_link(context, record.household)),
      ("Contact", contact and [contact, contact.phone, contact.email] | select | join("\n")),
      ("Submitted", record.created_at | local_datetime(timezone) ~ ("\nIn the app" if record.created_by == "user" else "\nAt the front desk")),
      waitlist_position and ("Waitlist position", waitlist_position),
      record.waitlist_offer_expires_at and ("Offer ends", record.waitlist_offer_expires_at | local_datetime(timezone)),
    ] | select) }}
  {% endcall %}
</div>
{% endblock %}
