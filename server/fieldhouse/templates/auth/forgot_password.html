{% extends "auth/layout.html" %}
{% import "auth/forms.html" as forms %}

{% block title %}{{ _("Reset your password") }}{% endblock %}

{% block content %}
<p>{{ _("Enter the email you sign in with and we'll send you a link to choose a new password.") }}</p>
<form method="post" novalidate>
  {{ forms.render_form_error(error) }}
  {{ forms.render_email_field(email, error) }}
  <button class="button" type="submit">{{ _("Send link") }}</button>
</form>
{{ forms.render_sign_in_link(query, "link") }}
{% endblock %}
