/** What the first run offers to tick. The ids are fixed, so that two phones that tick the same one make one record. */
export const COMMON_SERVICES = [
    { id: "service-manicure", name: "Manicure", durationMin: 60, priceCents: 3500 },
    { id: "service-pedicure", name: "Pedicure", durationMin: 60, priceCents: 4000 },
    { id: "service-hands-and-feet", name: "Pé e mão", durationMin: 120, priceCents: 7000 },
    { id: "service-gel", name: "Unha em gel", durationMin: 120, priceCents: 12000 },
    { id: "service-eyebrows", name: "Sobrancelha", durationMin: 30, priceCents: 4000 },
    { id: "service-haircut", name: "Corte", durationMin: 60, priceCents: 6000 },
    { id: "service-beard", name: "Barba", durationMin: 30, priceCents: 3500 },
    { id: "service-haircut-and-beard", name: "Corte + barba", durationMin: 60, priceCents: 8000 },
    { id: "service-lashes", name: "Cílios", durationMin: 120, priceCents: 13000 },
];

export const commonService = (id) => COMMON_SERVICES.find((service) => service.id === id);
