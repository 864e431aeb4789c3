{% extends "auth/layout.html" %}
{% import "auth/forms.html" as forms %}

{% block title %}{{ _("Confirm your new email") }}{% endblock %}

{% block content %}
<p>{{ _("Enter your password to start signing in as {email}.", email=email) }}</p>
<form method="post" novalidate>
  {{ forms.render_form_error(error) }}
  {{ forms.render_current_password_field(error) }}
  <button class="button" type="submit">{{ _("Confirm email") }}</button>
</form>
{% endblock %}
