{% extends "list.html" %}

{% block subtitle %}Waivers and questionnaires, as they were signed.{% endblock %}
{% block search_hint %}Name or member number{% endblock %}
{% block empty_text %}Forms that members sign in the app appear here.{% endblock %}

{% block table %}
{% call(signature) ui.table(["Form", "For", "Program", "Signed"], records) %}
  {% set offering = signature.registration.offering %}
  <td>{{ ui.record_link("signed-forms", signature, signature.form_version.form) }}<small>{{ signature.form_version }}</small></td>
  <td>{{ signature.person }}</td>
  <td>{{ offering }}</td>
  <td>{{ signature.signed_name }}<small>{{ signature.signed_at | local_datetime(offering.branch.timezone) }}</small></td>
{% endcall %}
{% endblock %}
