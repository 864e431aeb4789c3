{% extends "auth/layout.html" %}
{% import "auth/forms.html" as forms %}

{% block title %}{{ _("Change your password") }}{% endblock %}

{% block content %}
<p>{{ _("Saving a new password signs you out on all your devices.") }}</p>
<form method="post" novalidate>
  {{ forms.render_form_error(error) }}
  {{ forms.render_email_field(email, error) }}
  {{ forms.render_current_password_field(error) }}
  {{ forms.render_new_password_field(min_length, error) }}
  <button class="button" type="submit">{{ _("Save password") }}</button>
</form>
<a class="link" href="/auth/forgot-password">{{ _("Forgot your password?") }}</a>
{% endblock %}
