{% extends "form.html" %}
{% import "fields.html" as fields %}

{% block form_fields %}
<fieldset class="field" aria-describedby="{{ form.motif.id }}-messages">
  <legend>{{ form.motif.label.text }}</legend>
  {{ fields.messages(form.motif) }}
  <div class="artwork-options">
    {% for option in form.motif %}
    <label>
      <svg viewBox="0 0 350 120" aria-hidden="true"><use href="/static/admin/motifs.svg#{{ option.data or page.default_motif }}"/></svg>
      <span class="option">{{ option(required=false) }}{{ option.label.text }}</span>
    </label>
    {% endfor %}
  </div>
</fieldset>
{% endblock %}
