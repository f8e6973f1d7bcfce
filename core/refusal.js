/** A rule said no. The message is Portuguese and fit to show; `field` names the form field that it is about. */
export class Refusal extends Error {
    constructor(message, { field, status = 400 } = {}) {
        super(message);
        this.name = "Refusal";
        this.field = field;
        this.status = status;
    }
}
