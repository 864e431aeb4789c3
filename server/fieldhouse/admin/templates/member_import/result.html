{% set skipped_count = record.invitee_count - record.invitation_count %}
{% set invitations %}
{% if record.status == "invited" %}
{{ "{:,}".format(record.invitation_count) }} sent
{% if skipped_count %}
{{ "{:,}".format(skipped_count) }} skipped: invited meanwhile, or someone else signs in with their address
{% endif %}
{% elif record.invitee_count %}
None sent yet. {{ "{:,}".format(record.invitee_count) }} can be invited together, or one at a time from their household's page.
{% else %}
Nobody to invite: every adult in the file already has a login or has no email address.
{% endif %}
{% endset %}

{{ ui.notice("The invitations are on their way." if record.invitation_count else "The import is complete.", "success") }}
{% if record.reset_login_count and record.status == "imported" %}
  {{ ui.notice("Logins that a changed email address signed out: {:,}. Choose Invite adults to let them back in.".format(record.reset_login_count), "warning") }}
{% endif %}
{% call ui.section("Result", [("View households", build_view_url("households"))]) %}
  {{ ui.detail_list([("People", record.describe_outcomes()), ("Invitations", invitations)]) }}
{% endcall %}
